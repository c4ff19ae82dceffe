import Search from 'lucide-react-native/icons/search';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {shadows} from '@/components/ui/theme';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {useFleetWeek} from '../model/useFleetWeek';
import type {WeekTableRow} from '../model/weekTable';
import {DriverWeekRow} from './DriverWeekRow';
import {FleetWeekHeader} from './FleetWeekHeader';
import {ScoreFormSheet} from './ScoreFormSheet';

const getSection = ({section}: WeekTableRow) => section;

export function FleetWeekPanel() {
  const state = useFleetWeek();
  const {query, rows, search, tierFilter, formTarget, closeForm, openDriver, openImport} = state;
  return (
    <>
      <ItemList
        query={query}
        items={rows}
        keyOf={({section, driverId}) => `${section} ${driverId}`}
        sectionOf={getSection}
        header={<FleetWeekHeader state={state} />}
        empty={
          search || tierFilter ? (
            <EmptyState icon={Search} title="Nobody here" message="Try another name or tier." />
          ) : (
            <EmptyState
              icon={Users}
              title="No drivers yet"
              message="Add drivers on Roster, then import their scorecard."
            />
          )
        }
        renderItem={row => <DriverWeekRow row={row} onPress={() => openDriver(row)} />}
      />
      <View className="absolute bottom-5 right-5 rounded-full" style={shadows.floating}>
        <Button
          icon={Upload}
          label="Import scores"
          className="rounded-full px-5"
          onPress={openImport}
        />
      </View>
      {formTarget && <ScoreFormSheet target={formTarget} onClose={closeForm} />}
    </>
  );
}
