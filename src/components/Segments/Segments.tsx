import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

interface SegmentsProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({options, value, onChange}: SegmentsProps<Value>) {
  return (
    <Row role="radiogroup" alignItems="stretch">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flex={1}
            justifyContent="center"
            paddingHorizontal="xs"
            borderRadius="control"
            backgroundColor={isSelected ? 'blue' : 'greyTint'}
          >
            <Text variant="bodyBold" color={isSelected ? 'card' : 'textMain'} textAlign="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
