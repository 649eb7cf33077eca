import {
  findWindowOverlaps,
  groupBy,
  listCycleWindows,
  type DateWindow,
  type Deadline,
  type ShipRecords,
  type WindowOverlap,
} from '@keelmark/core';
import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {DeadlineBadge} from '@components/DeadlineCard/DeadlineCard';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {DeadlineSheet} from '@components/Timeline/DeadlineSheet';
import {Timeline} from '@components/Timeline/Timeline';
import {describeOverlap} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';
import {findById} from '@utils/lists';

/** The windows of an annual survey that follow its recorded one in the certificate's cycle. */
function listLaterWindows(
  {itemId, dueDate}: Deadline,
  {periodicalSurveys, certificates}: ShipRecords,
): DateWindow[] {
  const survey = findById(periodicalSurveys, itemId);
  const expiryDate = findById(certificates, survey?.certificateId)?.expiryDate;
  return survey?.cycleKind === 'annual' && expiryDate
    ? listCycleWindows('annual', expiryDate).filter(({start}) => start > dueDate)
    : [];
}

type ShipTimelineProps = Omit<ComponentProps<typeof Timeline<Deadline>>, 'rows'> & {
  records: ShipRecords | undefined;
};

export function ShipTimeline({records, ...props}: ShipTimelineProps) {
  const {t} = useTranslation();
  const today = useToday();
  const overlaps = findWindowOverlaps(props.deadlines, today);
  const [openOverlap, setOpenOverlap] = useState<WindowOverlap>();

  const rows = [...groupBy(props.deadlines, ({kind, itemId}) => `${kind}:${itemId}`)].map(
    ([id, deadlines]) => {
      const [next] = deadlines;
      return {
        id,
        deadlines,
        title:
          next.kind === 'continuous_items'
            ? t('planning.timeline.itemsOf', {survey: next.title})
            : next.title,
        caption: t(next.kind === 'certificate' ? 'ship.expires' : 'ship.due', {date: next.dueDate}),
        badge: <DeadlineBadge deadline={next} today={today} />,
        overlaps: overlaps.filter(overlap => overlap.deadlines.includes(next)),
        laterWindows: records && listLaterWindows(next, records),
      };
    },
  );

  const header = overlaps.length > 0 && (
    <InfoCard icon="set-center" title={t('planning.timeline.overlapTitle')}>
      <RowGroup>
        {overlaps.map(overlap => (
          <ListRow
            key={overlap.end}
            title={describeOverlap(overlap)}
            onPress={() => setOpenOverlap(overlap)}
          />
        ))}
      </RowGroup>
    </InfoCard>
  );

  return (
    <>
      <Timeline {...props} rows={rows} header={header} />
      {openOverlap && (
        <DeadlineSheet
          title={describeOverlap(openOverlap)}
          deadlines={openOverlap.deadlines}
          today={today}
          onOpen={props.onOpen}
          onClose={() => setOpenOverlap(undefined)}
        />
      )}
    </>
  );
}
