import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {MarkdownView} from '@components/MarkdownView/MarkdownView';

import {StringInput} from '../forms/inputs';

/** The preview replaces the input, because a phone has no room to show both. */
export function MarkdownEditor({text}: {text: string}) {
  const {t} = useTranslation();
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  return (
    <>
      {isPreviewShown ? (
        <Box
          height={320}
          borderRadius="control"
          borderWidth={1}
          borderColor="hairline"
          overflow="hidden"
        >
          <MarkdownView source={text} label={t('admin.document.preview')} />
        </Box>
      ) : (
        <StringInput
          name="text"
          hint={t('admin.document.markdownHint')}
          inputProps={{multiline: true, numberOfLines: 10}}
        />
      )}
      <Button
        variant="outline"
        isCompact
        icon={isPreviewShown ? 'eye-off' : 'eye'}
        label={t(isPreviewShown ? 'admin.document.hidePreview' : 'admin.document.preview')}
        isDisabled={text.trim() === ''}
        onPress={() => setIsPreviewShown(!isPreviewShown)}
      />
    </>
  );
}
