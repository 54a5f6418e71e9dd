import type {
  BlockedMember,
  ModerationStep,
  QueuedReport,
  ReportFile,
} from '@repfellow/contract';
import {
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { services } from '../services';
import { usePagedQuery } from './queries';

export function useBlockedMembers(): UseInfiniteQueryResult<BlockedMember[]> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor) => services().api.listBlocks({ cursor }),
    keyOf: ({ id }) => id,
    saved: true,
  });
}

// What moderators read holds other people's chats, so none of it is saved on the phone.

export function useOpenReports(): UseInfiniteQueryResult<QueuedReport[]> {
  return usePagedQuery({
    queryKey: ['moderation', 'reports'],
    fetchPage: (cursor) => services().api.listReports({ cursor }),
    keyOf: ({ id }) => id,
  });
}

export function useRestrictions(): UseInfiniteQueryResult<ModerationStep[]> {
  return usePagedQuery({
    queryKey: ['moderation', 'restrictions'],
    fetchPage: (cursor) => services().api.listRestrictions({ cursor }),
    keyOf: ({ member }) => member.id,
  });
}

export function useReportFile(id: string): UseQueryResult<ReportFile> {
  return useQuery({
    queryKey: ['moderation', 'report', id],
    queryFn: () => services().api.getReport({ id }),
  });
}
