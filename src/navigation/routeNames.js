/** Route params are ids and small scalars only. Reach a tab with `navigate(Routes.Tabs, {screen})`. */
export const Routes = Object.freeze({
  // Sign-in
  Welcome: 'Welcome',
  CodeEntry: 'CodeEntry',
  Onboarding: 'Onboarding',

  // Tabs
  Tabs: 'Tabs',
  Home: 'Home',
  Requests: 'Requests',
  ProviderHome: 'ProviderHome',
  Jobs: 'Jobs',
  Leads: 'Leads',
  Chats: 'Chats',
  Settings: 'Settings',

  // Discovery
  Location: 'Location',
  Categories: 'Categories',
  Category: 'Category',
  ServiceSearch: 'ServiceSearch',
  Search: 'Search',
  Favorites: 'Favorites',

  // Providers
  ProviderSetup: 'ProviderSetup',
  ProviderEdit: 'ProviderEdit',
  ProviderEditSection: 'ProviderEditSection',
  ProviderProfile: 'ProviderProfile',
  Portfolio: 'Portfolio',
  PortfolioItem: 'PortfolioItem',

  // Hiring
  RequestWizard: 'RequestWizard',
  RequestDetail: 'RequestDetail',
  CompareQuotes: 'CompareQuotes',
  LeadDetail: 'LeadDetail',
  QuoteForm: 'QuoteForm',
  JobDetail: 'JobDetail',
  DirectHire: 'DirectHire',
  Review: 'Review',
  ProviderReviews: 'ProviderReviews',

  // Chat
  Chat: 'Chat',

  // Account
  Notifications: 'Notifications',
  EditAccount: 'EditAccount',
  Legal: 'Legal',
  DeleteAccount: 'DeleteAccount',
  DeletionPending: 'DeletionPending',
  TermsUpdate: 'TermsUpdate',

  // Moderation
  Report: 'Report',
  BlockedUsers: 'BlockedUsers',
  Moderation: 'Moderation',
  ModerationCase: 'ModerationCase',
  ModerationUser: 'ModerationUser',
  ModerationHistory: 'ModerationHistory',
});
