import { randomUUID } from 'node:crypto'
import { createOffice } from '../builders'
import { ok } from './cases'
import type { Role } from '@portal/contract/enums'
import type { TestOffice, TestUser } from '../builders'
import type { TestServer } from '../test-server'
import type { Cases, Ids, Side } from './cases'

export type AnyCases = Cases<Record<string, string>>

interface SeededSide extends Side {
  ids: Map<AnyCases, Ids<Record<string, string>>>
}

interface Outsider {
  name: string
  user: TestUser
  /** Their own side, whose ids they may name. */
  side: SeededSide
}

interface World {
  /** The client whose data everyone else is after. */
  target: SeededSide
  outsiders: Array<Outsider>
  deactivated: TestUser
}

async function addSide(
  server: TestServer,
  office: TestOffice,
  staff: TestUser,
  allCases: Array<AnyCases>,
): Promise<SeededSide> {
  const { owner } = office
  const mark = `mark${randomUUID().slice(0, 8)}`
  const client = await office.addClient({ name: `Client ${mark}` })
  const login = await office.addLogin(client, `Login ${mark}`)
  await ok(owner.put(`/staff/${staff.id}/clients`, { client_ids: [client.id] }))

  const side = { server, office, owner, staff, login, client, mark }
  const ids: SeededSide['ids'] = new Map()
  for (const cases of allCases) {
    ids.set(cases, {
      ...(await cases.seed?.(side)),
      owner: owner.id,
      staff: staff.id,
      login: login.id,
      client: client.id,
    })
  }
  return { ...side, ids }
}

/** `beforeTarget` sees the world as it is just before the target and its data arrive. */
export async function buildWorld(
  server: TestServer,
  allCases: Array<AnyCases>,
  beforeTarget?: (outsiders: Array<Outsider>) => Promise<void>,
): Promise<World> {
  const home = await createOffice(server)
  const abroad = await createOffice(server, 'Another office')
  const assigned = await home.addStaff()
  const deactivated = await home.addStaff()
  const deactivate = { active: false }
  await ok(home.owner.patch(`/staff/${deactivated.id}`, deactivate))

  const next = await addSide(server, home, await home.addStaff(), allCases)
  const far = await addSide(server, abroad, await abroad.addStaff(), allCases)
  const outsiders = [
    { name: "another office's owner", user: far.owner, side: far },
    { name: "another office's client", user: far.login, side: far },
    { name: 'unassigned staff', user: next.staff, side: next },
    { name: 'another client', user: next.login, side: next },
  ]
  await beforeTarget?.(outsiders)

  const target = await addSide(server, home, assigned, allCases)
  await ok(
    home.owner.put(`/staff/${deactivated.id}/clients`, {
      client_ids: [target.client.id],
    }),
  )
  return { target, outsiders, deactivated }
}

export function userAs(side: Side, role: Role): TestUser {
  return role === 'client' ? side.login : side[role]
}

export function sharesOffice({ side }: Outsider, target: Side): boolean {
  return side.office === target.office
}

/** What this outsider must neither name nor receive. */
export function secretsOf(target: SeededSide, outsider: Outsider): Set<string> {
  const colleague = sharesOffice(outsider, target)
  const secrets = [...target.ids].flatMap(([cases, ids]) => {
    const open = colleague
      ? ['owner', 'staff', ...(cases.officeWide ?? [])]
      : []
    return Object.entries(ids)
      .filter(([key, value]) => !open.includes(key) && value.length >= 16)
      .map(([, value]) => value)
  })
  return new Set([...secrets, target.mark, String(target.client.tax_no)])
}
