import { PASSWORD, givePassword, newAddress } from '#/testing/accounts'
import { ok, separationCases } from '#/testing/separation/cases'

const newcomer = () => ({ email: newAddress(), display_name: 'Elif Şahin' })
const invitedIn = new Map<string, string>()

export default separationCases({
  // Once an office: the list of colleagues is the same for all of its staff.
  async seed({ server, office, owner }) {
    let invited = invitedIn.get(office.id)
    if (!invited) {
      await givePassword(server, owner)
      invited = String((await ok(owner.post('/staff', newcomer()))).id)
      invitedIn.set(office.id, invited)
    }
    return { invited }
  },
  officeWide: ['invited'],
  routes: (id) => [
    'GET /staff',
    ['POST /staff', newcomer()],
    `GET /staff/${id.staff}`,
    [`PATCH /staff/${id.staff}`, { active: false, successor_id: id.invited }],
    [`PUT /staff/${id.invited}/clients`, { client_ids: [id.client] }],
    `POST /staff/${id.invited}/invite`,
    [`POST /staff/${id.staff}/ownership`, { password: PASSWORD }],
  ],
  tables: { staff_access: 'staff' },
})
