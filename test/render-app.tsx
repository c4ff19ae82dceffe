import {renderAsync} from '@testing-library/react-native';
import {App} from '@/app';
import type {TestPhone} from './test-phone';

/** Mounts the whole app on a test phone. Unmounting it and mounting it again is a restart. */
export const renderApp = ({device}: TestPhone) => renderAsync(<App device={device} />);
