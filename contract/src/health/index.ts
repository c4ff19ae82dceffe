import {route} from '../core';

export const healthRoutes = {
  checkHealth: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers 204 when the database does',
    access: 'public',
  }),
};
