import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {ListRow} from '@components/ListRow/ListRow';
import {ResourceList} from '@components/Resource/ResourceList';
import {StateBadge} from '@components/StateBadge/StateBadge';
import type {RouteProps} from '@routes/routeTypes';
import {formatDate, joinFacts} from '@utils/formatting';
import {getId} from '@utils/lists';

import {ShipScreen} from '../shared/ShipScreen';
import {AnswerRow} from './AnswerRow';
import {useChecklistScreen} from './useChecklistScreen';

export function ChecklistScreen({route}: RouteProps<'Checklist'>) {
  const {t} = useTranslation();
  const {shipId, checklistId} = route.params;
  const resource = useChecklistScreen(shipId, checklistId);
  const checklist = resource.data;

  const header = checklist && (
    <Card>
      <ListRow
        icon="checkbox-multiple-marked"
        title={checklist.title}
        subtitle={joinFacts(formatDate(checklist.visitDate), checklist.visitPort)}
        accessory={checklist.draft && <StateBadge state="draft" />}
      />
    </Card>
  );

  return (
    <ShipScreen shipId={shipId} title={t('ship.checklists.detailTitle')} resource={resource}>
      <ResourceList
        resource={resource}
        items={checklist?.items}
        getKey={getId}
        header={header}
        empty={{icon: 'checkbox-multiple-marked', title: t('ship.checklists.noQuestions')}}
        renderItem={item => <AnswerRow item={item} />}
      />
    </ShipScreen>
  );
}
