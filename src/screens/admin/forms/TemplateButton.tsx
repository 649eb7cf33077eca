import {Button} from '@components/Button/Button';
import type {Choice} from '@components/ChoiceField/ChoiceField';
import {SearchableChoiceList} from '@components/ChoiceField/ChoiceList';
import {Sheet} from '@components/Sheet/Sheet';
import {useDisclosure} from '@hooks/useDisclosure';

interface TemplateButtonProps {
  label: string;
  choices: readonly Choice[];
  onChoose: (id: string) => void;
}

/** Offers starting points that fill in a form. */
export function TemplateButton({label, choices, onChoose}: TemplateButtonProps) {
  const sheet = useDisclosure();

  function handleChoice({id}: Choice) {
    sheet.close();
    onChoose(id);
  }

  return (
    <>
      <Button variant="outline" isCompact icon="auto-fix" label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <SearchableChoiceList choices={choices} onChoose={handleChoice} />
        </Sheet>
      )}
    </>
  );
}
