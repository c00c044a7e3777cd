import type { IconName } from './looks';

export type Feature = 'Trend' | 'EventReview' | 'MultiFactor' | 'RepeatedEvents' | 'Export';

type FeatureInfo = { title: string; summary: string; icon: IconName };

/** Each key is also the name of the feature's screen. */
export const FEATURES: Record<Feature, FeatureInfo> = {
  Trend: {
    title: 'Trend',
    summary: 'One factor beside one outcome, day by day',
    icon: 'analytics',
  },
  EventReview: {
    title: 'Event review',
    summary: 'What was logged before one entry',
    icon: 'search',
  },
  MultiFactor: {
    title: 'Multi-factor',
    summary: 'Up to four factors beside one outcome',
    icon: 'layers',
  },
  RepeatedEvents: {
    title: 'Repeated events',
    summary: 'What was logged before each similar event',
    icon: 'copy',
  },
  Export: {
    title: 'Export PDF',
    summary: 'A summary to bring to a professional',
    icon: 'document-text',
  },
};

export const PAID_FEATURES: Feature[] = ['MultiFactor', 'RepeatedEvents', 'Export'];
