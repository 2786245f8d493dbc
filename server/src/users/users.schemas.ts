import { z } from 'zod';
import { permissionSchema } from '../access/permissions.js';
import { categorySchema } from '../businesses/category.js';
import { userRole } from '../database/tables/users.js';
import { idOutput } from '../http/output-schemas.js';

export const roleSchema = z.enum(userRole.enumValues).meta({ id: 'Role' });

const membershipSchema = z
  .object({
    businessId: idOutput,
    businessName: z.string(),
    category: categorySchema,
    timeZone: z.string(),
    staffId: idOutput,
    isOwner: z.boolean(),
    permissions: z.array(permissionSchema),
  })
  .meta({ id: 'Membership' });

export const userSchema = z
  .object({
    id: idOutput,
    name: z.string().nullable(),
    photoUrl: z.string().nullable(),
    role: roleSchema.nullable(),
    remindersEnabled: z.boolean(),
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;
