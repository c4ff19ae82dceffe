import {limits} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';
import {ChipGroup} from '@/components/ui/chip';
import {Field} from '@/components/ui/field';
import {Skeleton} from '@/components/ui/skeleton';
import {TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {QueryView} from '@/shared/ui/QueryView';
import {useNewAnnouncement} from '../model/useNewAnnouncement';
import {formatAudience} from '../model/format';

export function NewAnnouncementSheet({onClose}: {onClose: () => void}) {
  const {
    control,
    audiences,
    selectedAudience,
    selectAudience,
    audienceError,
    kind,
    sendLabel,
    ...form
  } = useNewAnnouncement(onClose);

  return (
    <FormSheet
      form={form}
      title="New announcement"
      description={`It lands in each driver's own ${kind} thread, so replies stay private.`}
      submitLabel={sendLabel}>
      <QueryView query={audiences} skeleton={<Skeleton className="h-16" />}>
        {items =>
          items.length === 0 ? (
            <Banner
              tone="caution"
              message="There is nobody to send to yet. Add drivers on Roster."
            />
          ) : (
            <Field label="To" error={audienceError}>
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
        control={control}
        name="body"
        label="Announcement"
        multiline
        counter={limits.messageChars}
      />
    </FormSheet>
  );
}
