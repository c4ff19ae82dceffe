import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import {Button} from '@/components/ui/button';
import {Card} from '@/components/ui/card';
import {IconButton} from '@/components/ui/icon-button';
import {ListRow} from '@/components/ui/list-row';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {SecretSheet} from '@/shared/ui/SecretSheet';
import {useLinkKeys} from '../model/useLinkKeys';
import {LinkKeyCard} from './LinkKeyCard';
import {NewLinkKeySheet} from './NewLinkKeySheet';

export function LinkKeysScreen() {
  const {query, createdKey, setFormOpen, ...linkKeys} = useLinkKeys();

  return (
    <Screen
      title="Keys"
      subtitle="How your systems sign in"
      scroll={false}
      footer={<Button icon={Plus} label="New key" onPress={() => setFormOpen(true)} />}>
      <ItemList
        layout="plain"
        query={query}
        items={query.data?.items}
        keyOf={linkKey => linkKey.id}
        header={
          <Card>
            <ListRow
              title="Server address"
              subtitle={linkKeys.serverUrl}
              action={
                <IconButton
                  icon={Copy}
                  label="Copy the server address"
                  onPress={linkKeys.copyServerUrl}
                />
              }
            />
          </Card>
        }
        empty={
          <EmptyState
            icon={KeyRound}
            title="No keys yet"
            message="A key lets your routing, safety or payroll system work with Vanside on its own. Files need no key."
          />
        }
        renderItem={linkKey => (
          <LinkKeyCard linkKey={linkKey} onRevoke={() => void linkKeys.revokeKey(linkKey)} />
        )}
      />
      {linkKeys.isFormOpen && (
        <NewLinkKeySheet onCreated={linkKeys.showCreatedKey} onClose={() => setFormOpen(false)} />
      )}
      {createdKey && (
        <SecretSheet
          title="Your new key"
          description={`Give it to whoever sets up ${createdKey.name}, with the server address.`}
          secret={createdKey.key}
          onClose={linkKeys.hideCreatedKey}
        />
      )}
    </Screen>
  );
}
