import { useState } from 'react';

import { newId } from '@/device/ids';

/** The id of what a form creates. It outlasts retries, so they make no twin. */
export const useNewId = () => useState(newId)[0];
