import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createPortfolioItem,
  deletePortfolioItem,
  fetchOwnPortfolio,
  updatePortfolioItem,
} from '../services/api/portfolio';
import { queryRoots } from './queryRoots';

const meta = {
  invalidates: [queryRoots.portfolio, queryRoots.providerProfile, queryRoots.providers],
};

export function useOwnPortfolio() {
  return useQuery({ queryKey: [queryRoots.portfolio], queryFn: fetchOwnPortfolio });
}

export function useCreatePortfolioItem() {
  return useMutation({ mutationFn: createPortfolioItem, meta });
}

export function useUpdatePortfolioItem() {
  return useMutation({ mutationFn: updatePortfolioItem, meta });
}

export function useDeletePortfolioItem() {
  return useMutation({ mutationFn: deletePortfolioItem, meta });
}
