import {countOf, routes, type Connections} from '@vanside/contract';
import FileClock from 'lucide-react-native/icons/file-clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Webhook from 'lucide-react-native/icons/webhook';
import {Badge} from '@/components/ui/badge';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {SectionTitle} from '@/components/ui/section-title';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useToday} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {buildConnectionSummaries} from '../model/summaries';
import {ConnectionCard} from './ConnectionCard';
import {ProblemRow} from './ProblemRow';

function SetupCard({keyCount, webhookCount, failingWebhookCount}: Connections) {
  const {open} = useNavigate();
  return (
    <Card divided>
      <ListRow
        chevron
        leading={<IconTile icon={KeyRound} />}
        title="Keys"
        subtitle={keyCount > 0 ? countOf(keyCount, 'active key') : 'Let your systems sign in'}
        onPress={() => open('LinkKeys')}
      />
      <ListRow
        chevron
        leading={<IconTile icon={Webhook} />}
        title="Webhooks"
        subtitle={
          webhookCount > 0
            ? countOf(webhookCount, 'address', 'addresses')
            : 'Tell your systems what happens'
        }
        trailing={failingWebhookCount > 0 && <Badge tone="caution" label="Needs you" />}
        onPress={() => open('Webhooks')}
      />
      <ListRow
        chevron
        leading={<IconTile icon={FileClock} />}
        title="Import history"
        subtitle="Everything that came in"
        onPress={() => open('ImportHistory')}
      />
    </Card>
  );
}

export function ConnectionsScreen() {
  const {name, cameraIntegration: hasCameras} = useMe().fleet;
  const today = useToday();
  const query = useRead(routes.getConnections);

  return (
    <Screen title="Connections" subtitle={name} onRefresh={query.refetch}>
      <QueryView query={query}>
        {connections => (
          <>
            {connections.failingWebhookCount > 0 && (
              <ProblemRow
                label="Some events haven't reached your system"
                destination={['Webhooks']}
              />
            )}
            {buildConnectionSummaries(connections, {today, hasCameras}).map(summary => (
              <ConnectionCard key={summary.title} {...summary} />
            ))}
            <SectionTitle title="Your systems" />
            <SetupCard {...connections} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
