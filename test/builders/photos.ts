import type { PhotoRequirement } from '../../src/shared/api';

export function buildPhotoRequirement(overrides: Partial<PhotoRequirement> = {}): PhotoRequirement {
  return {
    shot: 'valley',
    label: { en: 'Valley with tape measure', es: 'Valle con cinta métrica' },
    instruction: { en: 'Run the tape the full length.', es: 'Extienda la cinta a todo lo largo.' },
    line_descriptions: [{ en: 'Valley metal', es: 'Metal de valle' }],
    supported_total: '156.20',
    done: false,
    file_id: null,
    ...overrides,
  };
}
