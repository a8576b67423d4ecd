import type { Permission, PermissionStatus } from '@/services/permission'

export interface PermissionCondition {
  status: PermissionStatus
  /** What the user answers when the status is `undetermined`. */
  answer: 'granted' | 'denied'
}

export interface PermissionStandIn extends Permission {
  permission: PermissionCondition
}

export function createPermissionStandIn(): PermissionStandIn {
  const permission: PermissionCondition = {
    status: 'granted',
    answer: 'granted',
  }
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined')
        permission.status = permission.answer
      return permission.status
    },
  }
}
