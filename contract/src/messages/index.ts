export const messageRoutes = {};

export interface MessageServerFrames {
  'message.ack': {clientId: string; id: string};
}

export interface MessageClientFrames {
  'message.send': {threadId: string; clientId: string; body: string; attachmentKey?: string};
}
