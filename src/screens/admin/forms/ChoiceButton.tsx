import {Button, type ButtonProps} from '@components/Button/Button';
import type {Choice, ChoiceFieldProps} from '@components/ChoiceField/ChoiceField';
import {Sheet} from '@components/Sheet/Sheet';
import {useDisclosure} from '@hooks/useDisclosure';

interface ChoiceButtonProps extends Pick<ButtonProps, 'icon' | 'label' | 'isBusy'> {
  onChoose: (id: string) => void;
  renderChoices: ChoiceFieldProps['renderChoices'];
}

/** Opens a sheet of choices, each of which fills in part of a form. */
export function ChoiceButton({onChoose, renderChoices, ...button}: ChoiceButtonProps) {
  const sheet = useDisclosure();

  function handleChoice({id}: Choice) {
    sheet.close();
    onChoose(id);
  }

  return (
    <>
      <Button {...button} variant="outline" isCompact onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={button.label} onClose={sheet.close}>
          {renderChoices(handleChoice)}
        </Sheet>
      )}
    </>
  );
}
