import { z } from 'zod';

export const PERMISSIONS = ['charge', 'agenda', 'clients', 'sales', 'notes', 'team'] as const;

export const permissionSchema = z.enum(PERMISSIONS).meta({ id: 'Permission' });
export type Permission = z.infer<typeof permissionSchema>;
