import type {InspectionItem} from '@vanside/contract';

/** What to look at for each item, and the faults most often found there. */
export const ITEM_GUIDE: Record<InspectionItem, {hint: string; commonNotes: string[]}> = {
  tires: {
    hint: 'Tread, pressure, cuts',
    commonNotes: ['Low pressure', 'Worn tread', 'Cut or bulge', 'Nail in tire'],
  },
  lights: {
    hint: 'Head, brake, hazard',
    commonNotes: ['Headlight out', 'Brake light out', 'Signal out', 'Cracked lens'],
  },
  mirrors: {
    hint: 'Glass and mounts',
    commonNotes: ['Cracked glass', 'Loose mount', "Won't adjust", 'Missing'],
  },
  fluids: {
    hint: 'Leaks, washer, coolant',
    commonNotes: ['Leak under van', 'Low oil', 'Low coolant', 'No washer fluid'],
  },
  bodyDamage: {
    hint: 'Dents, doors, glass',
    commonNotes: ['New dent', 'Deep scratch', 'Door sticks', 'Chipped glass'],
  },
  cleanliness: {
    hint: 'Cab, cargo, windows',
    commonNotes: ['Trash in cab', 'Spill in cargo', 'Dirty windows', 'Bad smell'],
  },
};
