import type {Ship} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@components/Chip/Chip';
import {PlaceholderScreen} from '@components/Resource/PlaceholderScreen';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {useStatusReport} from '@domain/ship/useCases/useStatusReport';
import type {RouteProps} from '@routes/routeTypes';

import {FileViewer} from '../FileViewer/FileViewer';

function ReportViewer({
  ship,
  memoranda,
  onToggle,
}: {
  ship: Ship;
  memoranda: boolean;
  onToggle: () => void;
}) {
  const {t} = useTranslation();
  const title = t('planning.report.title');
  const loader = useStatusReport(ship.id, {title: `${title} ${ship.name}`, memoranda});
  return (
    <FileViewer
      shipId={ship.id}
      title={title}
      loader={loader}
      action={
        <Chip label={t('planning.report.memoranda')} isSelected={memoranda} onPress={onToggle} />
      }
    />
  );
}

export function StatusReportScreen({route}: RouteProps<'StatusReport'>) {
  const {t} = useTranslation();
  const status = useShipStatus(route.params.shipId);
  const [memoranda, setMemoranda] = useState(false);
  if (!status.data) {
    return <PlaceholderScreen title={t('planning.report.title')} resource={status} />;
  }
  return (
    <ReportViewer
      key={String(memoranda)}
      ship={status.data.ship}
      memoranda={memoranda}
      onToggle={() => setMemoranda(!memoranda)}
    />
  );
}
