import type {Checklist} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Fact} from '@components/Fact/Fact';
import {ListRow} from '@components/ListRow/ListRow';
import {StateBadge} from '@components/StateBadge/StateBadge';

import {useShipNavigation} from './useShipNavigation';

export function ChecklistRow({shipId, checklist}: {shipId: string; checklist: Checklist}) {
  const {t} = useTranslation();
  const {openChecklist} = useShipNavigation(shipId);
  const negativeCount = checklist.items.filter(({answer}) => answer === 'no').length;
  return (
    <ListRow
      icon="checkbox-multiple-marked"
      title={checklist.title}
      subtitle={t('ship.checklists.questionCount', {count: checklist.items.length})}
      footer={
        <>
          {checklist.draft && <StateBadge state="draft" />}
          {negativeCount > 0 && (
            <Fact
              icon="close-circle"
              color="red"
              text={t('ship.checklists.answeredNo', {count: negativeCount})}
            />
          )}
        </>
      }
      onPress={() => openChecklist(checklist.id)}
    />
  );
}
