import type {Operation, Visit} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Fact} from '@components/Fact/Fact';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {InfoRow} from '@components/InfoCard/InfoRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Row} from '@components/Row/Row';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {Text} from '@components/Text/Text';
import {useShipList} from '@domain/ship/useCases/useShipSection';
import {formatDate} from '@utils/formatting';

import {ChecklistRow} from './ChecklistRow';
import {DocumentRow} from './DocumentRow';

function OperationRow({operation}: {operation: Operation}) {
  const {t} = useTranslation();
  const {
    description,
    result,
    surveyName,
    continuousItemCode,
    certificateTitle,
    recommendationNumber,
  } = operation;
  const certificateKey =
    result === 'completed'
      ? 'ship.endorsement.certificateEndorsed'
      : 'ship.endorsement.certificateNotEndorsed';
  return (
    <Box gap="xxs">
      <Text variant="bodyMedium">{description}</Text>
      {surveyName !== null && surveyName !== description && (
        <Fact icon="clipboard-check" text={t('ship.endorsement.surveyItem', {name: surveyName})} />
      )}
      {continuousItemCode !== null && (
        <Fact
          icon="cog-sync"
          text={t('ship.endorsement.continuousItem', {code: continuousItemCode})}
        />
      )}
      {certificateTitle !== null && (
        <Fact icon="certificate" text={t(certificateKey, {title: certificateTitle})} />
      )}
      {recommendationNumber !== null && (
        <Fact
          icon="clipboard-alert"
          text={t('ship.endorsement.recommendation', {number: recommendationNumber})}
        />
      )}
      <Row>
        <StateBadge state={result} />
      </Row>
    </Box>
  );
}

export function EndorsementSheet({visit}: {visit: Visit}) {
  const {t} = useTranslation();
  const {shipId} = visit;
  const isInVisit = ({visitId}: {visitId: string | null}) => visitId === visit.id;
  const documents = (useShipList(shipId, 'documents').data ?? []).filter(isInVisit);
  const checklists = (useShipList(shipId, 'checklists').data ?? []).filter(isInVisit);

  return (
    <>
      <InfoCard
        icon="stamper"
        title={t('ship.endorsement.survey')}
        accessory={!visit.published && <StateBadge state="draft" />}
      >
        <InfoRow label={t('fields.date')} value={formatDate(visit.date)} />
        <InfoRow label={t('fields.port')} value={visit.port} />
        <InfoRow label={t('fields.surveyorCode')} value={visit.surveyorCode} />
      </InfoCard>
      <InfoCard icon="clipboard-check" title={t('ship.endorsement.operations')}>
        <RowGroup emptyMessage={t('ship.endorsement.noOperations')}>
          {visit.operations.map(operation => (
            <OperationRow key={operation.id} operation={operation} />
          ))}
        </RowGroup>
      </InfoCard>
      {documents.length + checklists.length > 0 && (
        <InfoCard icon="paperclip" title={t('ship.endorsement.fromThisSurvey')}>
          <RowGroup>
            {documents.map(document => (
              <DocumentRow key={document.id} document={document} />
            ))}
            {checklists.map(checklist => (
              <ChecklistRow key={checklist.id} shipId={shipId} checklist={checklist} />
            ))}
          </RowGroup>
        </InfoCard>
      )}
    </>
  );
}
