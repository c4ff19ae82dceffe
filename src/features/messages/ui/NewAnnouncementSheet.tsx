import {limits} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {ChipGroup} from '@/components/ui/chip';
import {Field} from '@/components/ui/field';
import {Sheet} from '@/components/ui/sheet';
import {Skeleton} from '@/components/ui/skeleton';
import {TextField} from '@/shared/ui/fields';
import {QueryView} from '@/shared/ui/QueryView';
import {useNewAnnouncement} from '../model/useNewAnnouncement';
import {formatAudience} from '../model/format';

export function NewAnnouncementSheet({onClose}: {onClose: () => void}) {
  const {
    form,
    audiences,
    selectedAudience,
    selectAudience,
    kind,
    submitAnnouncement,
    sendLabel,
    isSending,
  } = useNewAnnouncement(onClose);
  const {errors, dirtyFields} = form.formState;

  return (
    <Sheet
      open
      onClose={onClose}
      title="New announcement"
      description={`It lands in each driver's own ${kind} thread, so replies stay private.`}
      dirty={!!dirtyFields.body}
      footer={
        <Button label={sendLabel} busy={isSending} onPress={() => void submitAnnouncement()} />
      }>
      <QueryView query={audiences} skeleton={<Skeleton className="h-16" />}>
        {items =>
          items.length === 0 ? (
            <Banner
              tone="caution"
              message="There is nobody to send to yet. Add drivers on Roster."
            />
          ) : (
            <Field label="To" error={errors.audience?.message}>
              <ChipGroup
                wrap
                label="To"
                options={items.map(value => ({
                  value,
                  label: `${formatAudience(value)} (${value.driverCount})`,
                }))}
                value={selectedAudience}
                onChange={selectAudience}
              />
            </Field>
          )
        }
      </QueryView>
      <TextField
        control={form.control}
        name="body"
        label="Announcement"
        multiline
        counter={limits.messageChars}
      />
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
    </Sheet>
  );
}
