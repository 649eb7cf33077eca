import {getFlagName, getShipState, type FleetShip} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {StateBadge} from '@components/StateBadge/StateBadge';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {useToday} from '@store/clockStore';
import {joinFacts} from '@utils/formatting';

import {RecordListScreen} from '../shared/RecordListScreen';
import {useSearchedList} from '../shared/useSearchedList';

export function AdminShipsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const describeFlag = ({flagCode}: FleetShip) => flagCode && getFlagName(flagCode);
  const renderClass = (ship: FleetShip) => <StateBadge state={ship.classStatus ?? 'no_class'} />;
  const renderState = (ship: FleetShip) => (
    <StateBadge state={getShipState(ship, today) ?? 'no_due_dates'} />
  );

  return (
    <RecordListScreen
      {...useSearchedList(ADMIN_LISTS.ships)}
      title={t('admin.lists.AdminShips')}
      entity="ship"
      icon="ferry"
      toRow={ship => ({
        title: ship.name,
        subtitle: joinFacts(t('fleet.imoNumber', {imoNumber: ship.imoNumber}), describeFlag(ship)),
        footer: (
          <>
            {renderClass(ship)}
            {renderState(ship)}
          </>
        ),
      })}
      columns={[
        {title: t('fields.name'), flex: 3, renderCell: ({name}) => name},
        {title: t('fields.imoNumber'), flex: 1.5, renderCell: ({imoNumber}) => imoNumber},
        {title: t('fields.flagCode'), flex: 2, renderCell: describeFlag},
        {title: t('admin.ship.class'), flex: 2, renderCell: renderClass},
        {title: t('fleet.due.state'), flex: 2, renderCell: renderState},
      ]}
      emptyAction={{label: t('admin.importRegister'), onPress: () => navigation.navigate('Import')}}
      onAdd={() => navigation.navigate('ShipForm')}
      onPressRow={({id}) => navigation.navigate('AdminShip', {shipId: id})}
    />
  );
}
