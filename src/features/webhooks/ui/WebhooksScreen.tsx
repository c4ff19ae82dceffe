import {countOf} from '@vanside/contract';
import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {SecretSheet} from '@/shared/ui/SecretSheet';
import {formatHost, getWebhookBadge} from '../model/labels';
import {useWebhooks} from '../model/useWebhooks';
import {WebhookFormSheet} from './WebhookFormSheet';

export function WebhooksScreen() {
  const {query, isFormOpen, setFormOpen, createdWebhook, showSecret, openWebhook} = useWebhooks();

  return (
    <Screen
      title="Webhooks"
      subtitle="What Vanside tells your systems"
      scroll={false}
      footer={<Button icon={Plus} label="New webhook" onPress={() => setFormOpen(true)} />}>
      <ItemList
        query={query}
        items={query.data?.items}
        keyOf={webhook => webhook.id}
        empty={
          <EmptyState
            icon={WebhookIcon}
            title="No webhooks yet"
            message="Add one, and your system hears at once of a call-out, a failed inspection or a signed document."
          />
        }
        renderItem={webhook => (
          <ListRow
            leading={<IconTile icon={WebhookIcon} />}
            title={formatHost(webhook.url)}
            subtitle={countOf(webhook.events.length, 'kind of event', 'kinds of event')}
            trailing={<Badge {...getWebhookBadge(webhook)} />}
            onPress={() => openWebhook(webhook.id)}
          />
        )}
      />
      {isFormOpen && <WebhookFormSheet onSaved={showSecret} onClose={() => setFormOpen(false)} />}
      {!!createdWebhook?.secret && (
        <SecretSheet
          title="Signing secret"
          description="Your system uses it to check that an event really came from Vanside."
          secret={createdWebhook.secret}
          onClose={() => openWebhook(createdWebhook.id)}
        />
      )}
    </Screen>
  );
}
