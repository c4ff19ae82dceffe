import type {Scene} from './scene';

export const scenes: Scene[] = [
  {name: 'home', role: 'Driver', hasDataStates: true},
  {name: 'home-van-defect', role: 'Driver', loginName: 'Theo Brandt'},
];
