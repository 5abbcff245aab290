import type { ClientOptions } from 'ws'
import type {
  Commitment,
  GradesDocument,
  PartialSum,
  RecordEntry,
  RoundDocument,
  RoundView,
} from '../../src/domain/documents.js'
import { sendSigned, type TestTarget } from './api-client.js'
import {
  buildAgreement,
  buildCommitment,
  buildGrades,
  buildPartialSum,
  buildRecordEntry,
  DAY_MS,
} from './document-builders.js'
import { openSocket } from './live-client.js'
import { createLivePath, type Signer } from './signer.js'

/** Sends a round's requests, and tracks what the server accepted so that later documents fit. */
export class TestRound {
  readonly members: Signer[]
  readonly commitmentsByKey = new Map<string, Commitment>()
  readonly entries: RecordEntry[] = []
  /** Members who use another server than `server`. */
  readonly serversByMember = new Map<Signer, TestTarget>()

  constructor(
    public server: TestTarget,
    readonly organizer: Signer,
    readonly document: RoundDocument,
    readonly joinCode: string,
  ) {
    this.members = [organizer]
  }

  getMember(index: number) {
    return this.members[index]!
  }

  listCommittedMembers() {
    return this.members.filter((member) => this.commitmentsByKey.has(member.publicKey))
  }

  sendGet<Body>(member: Signer, subpath = '') {
    const path = `/rounds/${this.document.id}${subpath}`
    return sendSigned<Body>(this.getServer(member), member, { method: 'GET', path })
  }

  sendPost(member: Signer, subpath: string, body: unknown) {
    const path = `/rounds/${this.document.id}${subpath}`
    return sendSigned(this.getServer(member), member, { method: 'POST', path, body })
  }

  async getView(member = this.organizer) {
    return (await this.sendGet<RoundView>(member)).body
  }

  lookUpCode(signer: Signer, joinCode = this.joinCode) {
    return sendSigned(this.getServer(signer), signer, {
      method: 'GET',
      path: `/rounds/by-code/${joinCode}`,
    })
  }

  openSocket(member: Signer, options?: ClientOptions) {
    const server = this.getServer(member)
    return openSocket(server, createLivePath(member, this.document.id, server.getTime()), options)
  }

  async postMember(signer: Signer, joinCode = this.joinCode) {
    const response = await this.sendPost(signer, '/members', {
      joinCode,
      displayName: signer.displayName,
    })
    if (response.status === 201) this.members.push(signer)
    return response
  }

  buildCommitment(member: Signer, overrides?: Partial<Commitment>) {
    const recipientKeys = new Set([...this.commitmentsByKey.keys(), member.publicKey])
    return buildCommitment(member, this.document, [...recipientKeys], overrides)
  }

  async postCommitment(member: Signer, overrides?: Partial<Commitment>) {
    const document = this.buildCommitment(member, overrides)
    const response = await this.sendPost(member, '/commitments', document)
    if (response.status === 201) this.commitmentsByKey.set(member.publicKey, document)
    return { ...response, document }
  }

  async postGrades(member: Signer, overrides?: Partial<GradesDocument>) {
    const document = buildGrades(member, this.document, overrides)
    return { ...(await this.sendPost(member, '/grades', document)), document }
  }

  buildPartialSum(member: Signer, overrides?: Partial<PartialSum>) {
    return buildPartialSum(member, this.document, [...this.commitmentsByKey.values()], overrides)
  }

  async postPartialSum(member: Signer, overrides?: Partial<PartialSum>) {
    const document = this.buildPartialSum(member, overrides)
    return { ...(await this.sendPost(member, '/partials', document)), document }
  }

  buildAgreement() {
    return buildAgreement(this.document, this.listCommittedMembers())
  }

  async postEntry(member: Signer, body: RecordEntry['body'], overrides?: Partial<RecordEntry>) {
    const document = buildRecordEntry(member, this.document, this.entries, { body, ...overrides })
    const response = await this.sendPost(member, '/records', document)
    if (response.status === 201) this.entries.push(document)
    return { ...response, document }
  }

  reachDeadline(offsetMs = 0) {
    const servers = new Set([this.server, ...this.serversByMember.values()])
    const time = Date.parse(this.document.deadline) + offsetMs
    return Promise.all([...servers].map((server) => server.setTime(time)))
  }

  reachRevealWindowEnd(offsetMs = 0) {
    return this.reachDeadline(DAY_MS + offsetMs)
  }

  private getServer(member: Signer) {
    return this.serversByMember.get(member) ?? this.server
  }
}
