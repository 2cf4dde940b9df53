import { Routes } from '../../navigation/routeNames';

const editSection = (section) => [Routes.ProviderEditSection, { section }];

/** Lists what makes a profile complete. `destination` holds the arguments of `navigate`. */
export function listCompletionTasks(profile, portfolioItems) {
  const publishedItems = portfolioItems.filter(
    (item) => !item.hidden && item.certificationState !== 'rejected',
  );
  return [
    {
      name: 'avatar',
      icon: 'camera-outline',
      isDone: profile.avatarUrl !== null,
      destination: editSection('about'),
    },
    {
      name: 'bio',
      icon: 'text-account',
      isDone: profile.bio !== '',
      destination: editSection('about'),
    },
    {
      name: 'prices',
      icon: 'tag-outline',
      isDone: profile.services.every(({ priceHint }) => priceHint !== ''),
      destination: editSection('services'),
    },
    {
      name: 'hours',
      icon: 'clock-outline',
      isDone: Object.keys(profile.weeklyHours).length > 0,
      destination: editSection('hours'),
    },
    {
      name: 'project',
      icon: 'image-multiple-outline',
      isDone: publishedItems.some((item) => !item.isCertification),
      destination: [Routes.PortfolioItem],
    },
    {
      name: 'certification',
      icon: 'check-decagram-outline',
      isDone: publishedItems.some((item) => item.isCertification),
      destination: [Routes.PortfolioItem, { kind: 'certification' }],
    },
  ];
}
