export type ShipSection = 'status' | 'surveys' | 'checklists' | 'documents' | 'attachments';

/** A persisted resource is stored under its query key, so these are part of the stored format. */
export const queryKeys = {
  profile: () => ['profile'],
  notificationPermission: () => ['notification-permission'],
  fleet: () => ['fleet', 'ships'],
  fleetDeadlines: () => ['fleet', 'deadlines'],
  upcomingDeadlines: () => ['fleet', 'upcoming-deadlines'],
  fleetRecommendations: () => ['fleet', 'recommendations'],
  allShips: () => ['ship'],
  ship: (shipId: string) => ['ship', shipId],
  shipSection: (shipId: string, section: ShipSection) => ['ship', shipId, section],
  shipDownload: (shipId: string) => ['ship-download', shipId],
  thumbnail: (attachmentId: string) => ['thumbnail', attachmentId],
  /** Responses that are never persisted, by request path. */
  live: (path: string) => ['live', path],
  livePages: (path: string) => ['live', path, 'pages'],
} satisfies Record<string, (...parameters: never[]) => string[]>;
