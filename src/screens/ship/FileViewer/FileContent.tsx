import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/EmptyState/EmptyState';
import {MarkdownView} from '@components/MarkdownView/MarkdownView';
import {ScrollContent} from '@components/ScrollContent/ScrollContent';
import {CURRENT_PASSWORD_INPUT} from '@components/TextField/inputPresets';
import {TextField} from '@components/TextField/TextField';
import {ZoomableImage} from '@components/ZoomableImage/ZoomableImage';
import type {LocalFile} from '@domain/files/localFile';
import {useDevice} from '@infra/device/deviceContext';
import {useTheme} from '@theme/theme';

import type {FileViewerState} from './useFileViewer';

function PasswordPrompt({viewer}: {viewer: FileViewerState}) {
  const {t} = useTranslation();
  const [password, setPassword] = useState('');
  const submit = () => viewer.submitPassword(password);
  return (
    <ScrollContent>
      <EmptyState
        icon="file-lock"
        title={t('files.password.title')}
        action={{variant: 'solid', label: t('files.password.submit'), onPress: submit}}
      >
        <TextField
          {...CURRENT_PASSWORD_INPUT}
          autoComplete="off"
          label={t('files.password.label')}
          error={
            viewer.failure === 'password_incorrect' ? t('files.password.incorrect') : undefined
          }
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function FileContent({file, viewer}: {file: LocalFile; viewer: FileViewerState}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {PdfView} = useDevice().views;
  const {zoom, failure, setFailure} = viewer;

  if (failure === 'render_failed') {
    const action = {label: t('files.openElsewhere'), onPress: () => viewer.systemViewer.run(file)};
    return (
      <EmptyState
        icon="file-alert"
        title={t('files.renderFailed')}
        message={t('files.renderFailedHint')}
        action={action}
      />
    );
  }
  if (failure) {
    return <PasswordPrompt viewer={viewer} />;
  }
  switch (file.kind) {
    case 'markdown':
      return <MarkdownView source={file.text} label={file.title} zoom={zoom} />;
    case 'image':
      return (
        <ZoomableImage
          uri={file.uri}
          label={file.title}
          zoom={zoom}
          onError={() => setFailure('render_failed')}
        />
      );
    case 'pdf':
      return (
        <PdfView
          path={file.path}
          password={viewer.password}
          zoom={zoom}
          backgroundColor={colors.page}
          accessibilityLabel={file.title}
          onPageChange={viewer.setPosition}
          onFailure={setFailure}
        />
      );
  }
}
