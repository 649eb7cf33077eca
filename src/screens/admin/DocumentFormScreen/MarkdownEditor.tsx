import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {MarkdownView} from '@components/MarkdownView/MarkdownView';
import {useDebouncedValue} from '@hooks/useDebouncedValue';

import {StringInput} from '../forms/inputs';

export function MarkdownEditor({text}: {text: string}) {
  const {t} = useTranslation();
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  const previewText = useDebouncedValue(text);
  return (
    <>
      <StringInput
        name="text"
        hint={t('admin.document.markdownHint')}
        inputProps={{multiline: true, numberOfLines: 10}}
      />
      <Button
        variant="outline"
        isCompact
        icon={isPreviewShown ? 'eye-off' : 'eye'}
        label={t(isPreviewShown ? 'admin.document.hidePreview' : 'admin.document.preview')}
        onPress={() => setIsPreviewShown(!isPreviewShown)}
      />
      {isPreviewShown && (
        <Box
          height={360}
          borderRadius="control"
          borderWidth={1}
          borderColor="hairline"
          overflow="hidden"
        >
          <MarkdownView source={previewText} label={t('admin.document.preview')} />
        </Box>
      )}
    </>
  );
}
