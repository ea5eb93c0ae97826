export interface PushGateway {}
