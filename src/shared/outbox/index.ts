export type {Courier, Couriers, NewItem, OutboxItem} from './items';
export * from './useOutboxItems';
