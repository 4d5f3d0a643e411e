import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The declination at the last fix. It is stored, so that a true bearing keeps guiding after a restart without a fix. */
export const declinationSchema = z.object({
  declinationDeg: z.number().min(-180).max(180),
  measuredAtMs: z.number(),
});

export type Declination = z.infer<typeof declinationSchema>;

export const declinationSlice = createSlice({
  name: 'declination',
  initialState: null as Declination | null,
  reducers: {
    declinationMeasured: (_state, action: PayloadAction<Declination>) =>
      action.payload,
  },
});

export const { declinationMeasured } = declinationSlice.actions;
