/** Set the test clock to this, so that every date of PAY_PERIOD is open to requests and routes. */
export const PAYROLL_TEST_TIME = '2031-05-10T18:00:00Z';
export const PAY_PERIOD = {from: '2031-05-11', to: '2031-05-17'};
