import type { ComponentType } from 'react';

/** The content of the ad slot. Home supplies the fixed-height frame, label and "Remove ads". */
export type AdSlot = ComponentType;
