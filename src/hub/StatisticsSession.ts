/** One WebSocket connection to the hub's recorder. Methods reject with `HubError`. */
export interface StatisticsSession {
  close(): void;
}
