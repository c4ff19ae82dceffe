import {useState} from 'react';
import {SegmentedControl} from '@/components/ui/segmented-control';
import {FulfilledOrders} from './FulfilledOrders';
import {OpenOrders} from './OpenOrders';

const VIEWS = [
  {value: 'open', label: 'Requested'},
  {value: 'fulfilled', label: 'Fulfilled'},
];

export function BagOrdersPanel() {
  const [view, setView] = useState('open');
  const switcher = (
    <SegmentedControl label="Orders" options={VIEWS} value={view} onChange={setView} />
  );
  return view === 'open' ? (
    <OpenOrders switcher={switcher} />
  ) : (
    <FulfilledOrders switcher={switcher} />
  );
}
