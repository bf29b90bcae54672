import { type AssignableRole, assignableRoleSchema } from '@yonkoma/domain/team/schemas';

import { CheckRow } from '@/components/ui';

import { useRoleOptions } from './role-options';

interface RoleChoicesProps {
  value: string;
  onChange: (role: AssignableRole) => void;
}

export function RoleChoices({ value, onChange }: RoleChoicesProps) {
  return useRoleOptions(assignableRoleSchema.options).map((option) => (
    <CheckRow
      key={option.value}
      role="radio"
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      value={option.value === value}
      onValueChange={() => onChange(option.value)}
    />
  ));
}
