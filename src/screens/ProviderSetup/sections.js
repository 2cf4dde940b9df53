import { AboutFields } from './fields/AboutFields';
import { AreaFields } from './fields/AreaFields';
import { ContactFields } from './fields/ContactFields';
import { HoursFields } from './fields/HoursFields';
import { ServiceChoiceFields } from './fields/ServiceChoiceFields';
import { ServiceFields } from './fields/ServiceFields';

/** The parts of the profile form. `valueNames` are the keys of `profileSchema` that a part edits. */
export const sections = {
  serviceChoice: { Fields: ServiceChoiceFields, valueNames: ['serviceIds'] },
  services: { Fields: ServiceFields, valueNames: ['serviceIds', 'priceHints'] },
  area: { Fields: AreaFields, valueNames: ['location', 'radiusKm'] },
  hours: { Fields: HoursFields, valueNames: ['hours'] },
  about: { Fields: AboutFields, valueNames: ['avatarUrl', 'bio', 'experienceYears'] },
  contact: { Fields: ContactFields, valueNames: ['phone', 'showPhone'] },
};

export const editableSectionNames = ['about', 'services', 'area', 'hours', 'contact'];
