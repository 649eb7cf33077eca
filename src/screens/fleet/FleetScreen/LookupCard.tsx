import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {TextField} from '@components/TextField/TextField';

import {useLookupCard} from './useLookupCard';

export function LookupCard() {
  const {t} = useTranslation();
  const {text, changeText, error, submit, isPending} = useLookupCard();
  return (
    <Card>
      <TextField
        label={t('fleet.lookup.label')}
        placeholder={t('fleet.lookup.placeholder')}
        hint={t('fleet.lookup.hint')}
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submit}
        inputMode="numeric"
        enterKeyHint="search"
        accessory={
          <Button isCompact label={t('fleet.lookup.submit')} isBusy={isPending} onPress={submit} />
        }
      />
    </Card>
  );
}
