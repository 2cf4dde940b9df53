import { LEAK_REPAIR } from './catalog';

const SHARED_FIELDS = {
  id: 'provider-1',
  displayName: 'Mehmet Demir',
  avatarUrl: null,
  verified: false,
  ratingAvg: null,
  ratingCount: 0,
  starCounts: [0, 0, 0, 0, 0],
  completedJobCount: 0,
  priceAdherenceRate: null,
  cancellationRate: null,
  createdAt: '2026-05-01T09:00:00Z',
  bio: '',
  experienceYears: null,
  province: 'İstanbul',
  district: 'Kadıköy',
  radiusKm: 10,
  availableNow: true,
  isPaused: false,
  weeklyHours: {},
  openingStatus: null,
  services: [{ service: LEAK_REPAIR, priceHint: '' }],
};

export function buildOwnProfile(overrides) {
  const privateFields = { baseLat: 40.9876, baseLng: 29.0312, baseAddress: 'Moda Cd. 12' };
  return {
    ...SHARED_FIELDS,
    ...privateFields,
    phone: null,
    formattedPhone: null,
    showPhone: false,
    ...overrides,
  };
}

export function buildPublicProfile(overrides) {
  const position = { lat: 40.988, lng: 29.032, distanceKm: 1.2, isInRange: true };
  return { ...SHARED_FIELDS, ...position, isFavorite: false, portfolio: [], ...overrides };
}
