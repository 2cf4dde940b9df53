import { addDays } from 'date-fns';

import { Routes } from '../../src/navigation/routeNames';
import { advanceSetup, advanceWizard, press, pressFirst, pressText, typeText } from './steps';

/**
 * @typedef {object} ScreenEntry
 * @property {string} path A deep link. `:name` stands for that id in demoData.js.
 * @property {string} [route] The route that the entry covers.
 * @property {string[]} [states] Its states besides "ready".
 * @property {Function[]} [steps] Run after the load, to reach a step or a sheet.
 * @property {object} [account] Overrides fields of the account.
 * @property {null} [searchCenter]
 * @property {RegExp} [expectedError] A console error that does not fail the test.
 */

const DETAIL = ['loading', 'error', 'offline'];
const LIST = [...DETAIL, 'empty'];
const MAP = '/search?categoryId=:category';
const REPOST = '/request-wizard?repostRequestId=:expiredRequest';
const openMenu = press('common:moreActions');

/** @type {Record<string, Record<string, ScreenEntry>>} The screens that each user opens, by name. */
// prettier-ignore
const screensByUser = {
  signedOut: {
    welcome: { route: Routes.Welcome, path: '/welcome' },
    codeEntry: { route: Routes.CodeEntry, path: '/sign-in/ayse%40example.com' },
    terms: { route: Routes.Legal, path: '/legal/terms' },
  },

  customer: {
    onboarding: { route: Routes.Onboarding, path: '/', account: { displayName: null, roles: [] } },
    termsUpdate: { route: Routes.TermsUpdate, path: '/', account: { termsVersion: '0' } },
    deletionPending: { route: Routes.DeletionPending, path: '/', account: { status: 'deletionRequested', erasureAt: addDays(new Date(), 30) } },
    suspended: { path: '/', account: { status: 'suspended', suspensionReason: 'Spam' } },
    // A display name that is not a string makes Home throw, which shows the ErrorBoundary.
    renderError: { path: '/home', account: { displayName: 1 }, expectedError: /^TypeError/ },
    location: { route: Routes.Location, path: '/', searchCenter: null },
    districtSearch: { path: '/location', steps: [typeText('Kara')] },

    home: { route: Routes.Home, path: '/home', states: LIST },
    categories: { route: Routes.Categories, path: '/categories', states: DETAIL },
    category: { route: Routes.Category, path: '/categories/:category', states: DETAIL },
    serviceSearch: { route: Routes.ServiceSearch, path: '/services', states: DETAIL },
    serviceMatches: { path: '/services', steps: [typeText('kombi')] },
    noServiceMatches: { path: '/services', steps: [typeText('xqzw')] },
    map: { route: Routes.Search, path: MAP, states: LIST },
    unfilteredMap: { path: '/search' },
    pinCard: { path: MAP, steps: [pressFirst('button', /^\S+ \S+, [\d.,]+ km$/)] },
    filterSheet: { path: MAP, steps: [press('search:filters.title')] },
    serviceSheet: { path: MAP, steps: [pressFirst('button', /^(Change service|Hizmeti değiştir)/)] },
    restrictedMap: { path: MAP, states: ['empty'], steps: [press('search:availableNow', 'checkbox')] },
    providerList: { path: `${MAP}&view=list`, states: LIST },
    favorites: { route: Routes.Favorites, path: '/favorites', states: LIST },

    profile: { route: Routes.ProviderProfile, path: '/providers/:provider', states: DETAIL },
    figuresSheet: { path: '/providers/:provider', steps: [pressText('%')] },
    portfolioSheet: { path: '/providers/:provider', steps: [pressText('Banyo tesisatı yenileme')] },
    serviceChoiceSheet: { path: '/providers/:provider', steps: [press('providerProfile:requestQuote')] },
    reviews: { route: Routes.ProviderReviews, path: '/providers/:provider/reviews', states: LIST },
    directHire: { route: Routes.DirectHire, path: '/providers/:hireableProvider/hire', states: DETAIL },

    wizardService: { route: Routes.RequestWizard, path: '/request-wizard', states: DETAIL },
    wizardQuestions: { path: '/request-wizard?serviceId=:service' },
    wizardDescription: { path: REPOST },
    wizardSchedule: { path: REPOST, steps: advanceWizard(4) },
    wizardBudget: { path: REPOST, steps: advanceWizard(5) },
    wizardReview: { path: REPOST, steps: advanceWizard(6) },

    requests: { route: Routes.Requests, path: '/requests', states: LIST },
    request: { route: Routes.RequestDetail, path: '/requests/:quotedRequest', states: DETAIL },
    acceptDialog: { path: '/requests/:quotedRequest', steps: [press('requests:accept.action')] },
    unquotedRequest: { path: '/requests/:unquotedRequest' },
    expiredRequest: { path: '/requests/:expiredRequest' },
    comparison: { route: Routes.CompareQuotes, path: '/requests/:quotedRequest/compare', states: LIST },

    jobs: { path: '/requests?segment=jobs', states: LIST },
    job: { route: Routes.JobDetail, path: '/jobs/:activeJob', states: DETAIL },
    completionSheet: { path: '/jobs/:activeJob', steps: [press('jobs:action.complete')] },
    cancellationSheet: { path: '/jobs/:activeJob', steps: [press('jobs:cancellation.open')] },
    reviewedJob: { path: '/jobs/:reviewedJob' },
    cancelledJob: { path: '/jobs/:cancelledJob' },
    reviewForm: { route: Routes.Review, path: '/jobs/:unreviewedJob/review', states: DETAIL },

    chats: { route: Routes.Chats, path: '/chats', states: LIST },
    chat: { route: Routes.Chat, path: '/chat?conversationId=:inquiryChat', states: LIST },
    chatMenu: { path: '/chat?conversationId=:inquiryChat', steps: [openMenu] },

    notifications: { route: Routes.Notifications, path: '/notifications', states: LIST },
    settings: { route: Routes.Settings, path: '/settings' },
    editAccount: { route: Routes.EditAccount, path: '/account/edit' },
    deleteAccount: { route: Routes.DeleteAccount, path: '/account/delete' },
    report: { route: Routes.Report, path: '/report/user/:provider' },
    blockedUsers: { route: Routes.BlockedUsers, path: '/blocked-users', states: LIST },
  },

  newProvider: {
    setupServices: { route: Routes.ProviderSetup, path: '/', states: DETAIL },
    setupPrices: { path: '/', steps: advanceSetup(2) },
    setupArea: { path: '/', steps: advanceSetup(3) },
    setupHours: { path: '/', steps: advanceSetup(4) },
    setupAbout: { path: '/', steps: advanceSetup(5) },
    setupMenu: { path: '/', steps: [press('providerSetup:setup.exit')] },
  },

  provider: {
    home: { route: Routes.ProviderHome, path: '/provider-home', states: LIST },
    leads: { route: Routes.Leads, path: '/leads', states: LIST },
    quotedLeads: { path: '/leads?status=quoted' },
    dismissedLeads: { path: '/leads?status=dismissed' },
    lead: { route: Routes.LeadDetail, path: '/leads/:newLead', states: DETAIL },
    quotedLead: { path: '/leads/:quotedRequest' },
    withdrawDialog: { path: '/leads/:quotedRequest', steps: [press('leads:withdraw.action')] },
    quoteForm: { route: Routes.QuoteForm, path: '/leads/:newLead/quote', states: DETAIL },
    leadSheet: { path: '/leads/:newLead/quote', steps: [press('leads:detail.request')] },
    editQuote: { path: '/leads/:quotedRequest/quote' },
    jobs: { route: Routes.Jobs, path: '/jobs', states: LIST },
    job: { path: '/jobs/:activeJob' },
    priceChangeSheet: { path: '/jobs/:activeJob', steps: [press('jobs:priceChange.open')] },
    chat: { path: '/chat?conversationId=:jobChat' },
    settings: { path: '/settings' },
    profileHub: { route: Routes.ProviderEdit, path: '/my-profile', states: DETAIL },
    profilePreview: { path: '/providers/:provider' },
    editAbout: { path: '/my-profile/about' },
    editServices: { route: Routes.ProviderEditSection, path: '/my-profile/services', states: DETAIL },
    addServiceSheet: { path: '/my-profile/services', steps: [press('providerSetup:services.add')] },
    editArea: { path: '/my-profile/area' },
    editHours: { path: '/my-profile/hours' },
    editDailyHours: { path: '/my-profile/hours', steps: [press('providerSetup:hours.sameEveryDay', 'switch')] },
    editContact: { path: '/my-profile/contact' },
    portfolio: { route: Routes.Portfolio, path: '/portfolio', states: LIST },
    portfolioItem: { route: Routes.PortfolioItem, path: '/portfolio/item/:portfolioItem', states: DETAIL },
    newCertification: { path: '/portfolio/item?kind=certification' },
    rejectedCertification: { path: '/portfolio', steps: [press('portfolio:status.rejected')] },
  },

  moderator: {
    reports: { route: Routes.Moderation, path: '/moderation', states: LIST },
    certifications: { path: '/moderation', steps: [press('moderation:tabs.certifications', 'tab')] },
    userSearch: { path: '/moderation', steps: [press('moderation:tabs.users', 'tab'), typeText('demir')] },
    reviewCase: { route: Routes.ModerationCase, path: '/moderation/cases/:reviewCase', states: DETAIL },
    messageCase: { path: '/moderation/cases/:messageCase' },
    user: { route: Routes.ModerationUser, path: '/moderation/users/:customer', states: LIST },
    history: { route: Routes.ModerationHistory, path: '/moderation/history', states: LIST },
  },
};

export const screens = Object.entries(screensByUser).flatMap(([user, entries]) =>
  Object.entries(entries).map(([name, entry]) => ({
    name: `${user}-${name}`,
    user,
    states: [],
    steps: [],
    ...entry,
  })),
);
