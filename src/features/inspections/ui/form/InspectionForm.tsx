import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Card} from '@/components/ui/card';
import {FieldError} from '@/components/ui/field';
import {usePermission} from '@/shared/lib';
import {Screen} from '@/shared/ui/Screen';
import type {InspectionDraft} from '../../model/useInspectionDraft';
import {useInspectionForm} from '../../model/useInspectionForm';
import {vanInWords} from '../../model/words';
import {VanNotices} from '../VanNotices';
import {ChecklistRow} from './ChecklistRow';
import {VanCard} from './VanCard';

interface InspectionFormProps {
  draft: InspectionDraft;
  routedVanId: string | null;
  actions: ReactNode;
}

export function InspectionForm({draft, routedVanId, actions}: InspectionFormProps) {
  const {control, items, vanId, van, chooseVan, problem, submit} = useInspectionForm(
    draft,
    routedVanId,
  );
  const location = usePermission('location');
  const progress = `${items.filter(entry => entry.result).length} of ${items.length} checked`;

  return (
    <Screen
      title="Inspection"
      subtitle={vanId ? `${vanInWords(vanId)} · ${progress}` : progress}
      actions={actions}
      footer={
        <>
          <FieldError message={problem} />
          <Button label="Submit inspection" onPress={submit} />
        </>
      }>
      {van && <VanNotices van={van} />}
      <VanCard {...{control, items, vanId}} lastReading={van?.odometer} onChooseVan={chooseVan} />
      <Card divided>
        {items.map(({item}, index) => (
          <ChecklistRow key={item} {...{control, item, index}} />
        ))}
      </Card>
      {location.state === 'askable' && (
        <Banner
          icon={MapPin}
          message="Your report can show where you did it. Your location is read only as you submit."
          action={{label: 'Allow location', onPress: location.request}}
        />
      )}
    </Screen>
  );
}
