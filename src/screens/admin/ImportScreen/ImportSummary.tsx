import type {ImportResult} from '@keelmark/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Card} from '@components/Card/Card';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {Text} from '@components/Text/Text';
import {TileGrid} from '@components/Tile/Tile';
import {formatNumber, joinFacts} from '@utils/formatting';

import {SampleRow} from './SampleRow';
import {SaveableListCard} from './SaveableListCard';

const COUNT_TILES = [
  {name: 'created', color: 'green'},
  {name: 'updated', color: 'blue'},
  {name: 'unchanged', color: 'textMain'},
  {name: 'rejected', color: 'red'},
] as const;
const MIN_COUNT_TILE_WIDTH = 130;

function CountTiles({result}: {result: ImportResult}) {
  const {t} = useTranslation();
  const counts = {...result, rejected: result.rejected.length};
  return (
    <TileGrid>
      {COUNT_TILES.map(({name, color}) => (
        <Card key={name} testID="import-count" flexGrow={1} flexBasis={MIN_COUNT_TILE_WIDTH}>
          <Box accessible>
            <Text variant="title" color={counts[name] > 0 ? color : 'textFaint'}>
              {formatNumber(counts[name])}
            </Text>
            <Text variant="smallMedium">{t(`imports.count.${name}`)}</Text>
          </Box>
        </Card>
      ))}
    </TileGrid>
  );
}

function NoticesCard({result: {notices, ignoredColumns, ignoredSheets}}: {result: ImportResult}) {
  const {t} = useTranslation();
  const rows = [
    ...notices.map(({message, count, rows: rowNumbers}) => {
      const values = {count, rows: rowNumbers.join(', '), total: count - rowNumbers.length};
      return {
        title: message,
        subtitle: t(values.total > 0 ? 'imports.rowsAndMore' : 'imports.rows', values),
      };
    }),
    {title: t('imports.ignoredSheets'), subtitle: joinFacts(...ignoredSheets)},
    {title: t('imports.ignoredColumns'), subtitle: joinFacts(...ignoredColumns)},
  ].filter(({subtitle}) => subtitle);
  return (
    rows.length > 0 && (
      <InfoCard icon="information" title={t('imports.notices')}>
        <RowGroup>
          {rows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
      </InfoCard>
    )
  );
}

interface ImportSummaryProps {
  result: ImportResult;
  /** Offered beside the number of conflicts. */
  onOverwrite?: () => void;
  /** Shown between the counts and the details. */
  children: ReactNode;
}

export function ImportSummary({result, onOverwrite, children}: ImportSummaryProps) {
  const {t} = useTranslation();
  const {rejected, endedAccess, granted, samples} = result;
  const conflictCount = rejected.filter(({conflict}) => conflict).length;
  return (
    <>
      <CountTiles result={result} />
      {conflictCount > 0 && (
        <Notice
          tone="amber"
          message={t('imports.conflicts', {count: conflictCount})}
          action={onOverwrite && {label: t('imports.overwriteAction'), onPress: onOverwrite}}
        />
      )}
      {granted > 0 && (
        <Notice tone="blue" icon="key" message={t('imports.granted', {count: granted})} />
      )}
      {children}
      <SaveableListCard
        icon="key-remove"
        title={t('imports.endedAccess.title')}
        items={endedAccess}
        toRow={({reader, shipName, imoNumber, cause}) => ({
          tone: 'red',
          icon: cause === 'flag_change' ? 'flag' : 'domain',
          title: reader,
          subtitle: joinFacts(shipName, imoNumber, t(`imports.endedAccess.${cause}`)),
        })}
        csvHeadings={[
          t('fields.imoNumber'),
          t('fields.shipId'),
          t('imports.heading.reader'),
          t('imports.heading.cause'),
        ]}
        toCsvCells={({imoNumber, shipName, reader, cause}) => [
          imoNumber,
          shipName,
          reader,
          t(`imports.endedAccess.${cause}`),
        ]}
      />
      <SaveableListCard
        icon="table-row-remove"
        title={t('imports.rejectedRows')}
        items={rejected}
        toRow={({row, column, message}) => ({
          title: joinFacts(t('imports.row', {row}), column),
          subtitle: message,
        })}
        csvHeadings={[
          t('imports.heading.row'),
          t('imports.heading.column'),
          t('imports.heading.cause'),
        ]}
        toCsvCells={({row, column, message}) => [row, column, message]}
      />
      <NoticesCard result={result} />
      {samples.length > 0 && (
        <InfoCard icon="table-eye" title={t('imports.samples')}>
          <RowGroup>
            {samples.map(sample => (
              <SampleRow key={sample.row} {...sample} />
            ))}
          </RowGroup>
        </InfoCard>
      )}
    </>
  );
}
