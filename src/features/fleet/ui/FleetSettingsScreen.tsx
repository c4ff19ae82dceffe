import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {View} from 'react-native';
import {Card} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {SectionTitle} from '@/components/ui/section-title';
import {SwitchRow} from '@/components/ui/switch';
import {Text} from '@/components/ui/text';
import {useNavigate} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useFleetSettings} from '../model/useFleetSettings';
import {AdpExport, DispatchPhone, LeadTime, PayrollSite} from './settings';

/** "America/Los_Angeles" → "Los Angeles". */
const cityOf = (timezone: string) => timezone.replace(/.*\//, '').replaceAll('_', ' ');

export function FleetSettingsScreen() {
  const {open} = useNavigate();
  const {query, textsUnseenRoutes, setTextsUnseenRoutes} = useFleetSettings();

  return (
    <Screen title="Fleet settings" subtitle={query.data?.name} onRefresh={query.refetch}>
      <QueryView query={query}>
        {fleet => (
          <>
            <SectionTitle title="Dispatch" />
            <Card divided>
              <DispatchPhone {...fleet} />
              <LeadTime {...fleet} />
              <SwitchRow
                leading={<IconTile icon={MessageSquareText} />}
                label="Text unseen routes"
                hint="Two hours before the shift"
                value={textsUnseenRoutes}
                onChange={setTextsUnseenRoutes}
              />
              <ListRow
                chevron
                leading={<IconTile icon={ShoppingBag} />}
                title="Bag types"
                subtitle="What drivers can order"
                onPress={() => open('BagTypes')}
              />
            </Card>

            <SectionTitle title="Payroll" />
            <Card divided>
              <PayrollSite {...fleet} />
              <AdpExport {...fleet} />
            </Card>

            <SectionTitle title="Fleet" />
            <Card>
              <View className="flex-row flex-wrap gap-3">
                <Fact label="Time zone" value={cityOf(fleet.timezone)} className="grow" />
                <Fact
                  label="In-cab cameras"
                  value={fleet.cameraIntegration ? 'On' : 'Off'}
                  className="grow"
                />
              </View>
              <Text variant="small">These are set by whoever runs your Vanside server.</Text>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
