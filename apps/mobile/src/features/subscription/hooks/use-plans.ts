import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import type { Plan } from '@/core/ports/billing';

import { loadPlans } from '../subscription.thunks';

interface PlansState {
  status: 'loading' | 'loaded' | 'unreachable';
  plans: Plan[];
}

const LOADING: PlansState = { status: 'loading', plans: [] };

export function usePlans(): PlansState & { reloadPlans: () => void } {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(LOADING);

  useEffect(() => {
    if (state.status === 'loading') {
      void dispatch(loadPlans())
        .catch(() => [])
        .then((plans) => setState({ status: plans.length > 0 ? 'loaded' : 'unreachable', plans }));
    }
  }, [dispatch, state.status]);

  return { ...state, reloadPlans: () => setState(LOADING) };
}
