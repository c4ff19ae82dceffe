import {startStack} from './stack';

export default async function globalSetup() {
  const {stop, ...stack} = await startStack();
  process.env.VANSIDE_TEST_STACK = JSON.stringify(stack);
  return stop;
}
