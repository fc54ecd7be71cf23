import { createClub } from '@/dev/fixtures/business';

/** Gives each test a new club. `club.call` calls a function as its owner, with its `businessId`. */
export function setUpClub(backend) {
  const club = {
    call: (contract, input) =>
      backend.call(club.owner, contract, { businessId: club.id, ...input }),
  };

  beforeEach(async () => {
    const { business, owner } = await createClub(backend);
    Object.assign(club, { id: business.id, name: business.name, owner });
  });

  return club;
}
