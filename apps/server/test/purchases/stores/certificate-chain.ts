import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = '0500';

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'prime256v1',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createEntity(name: string) {
  return { name, ...generateEcKeyPair() };
}

type Entity = ReturnType<typeof createEntity>;

function issueCertificate(
  subject: Entity,
  issuer: Entity,
  { isAuthority = true, markerOids = [] as string[] },
) {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...markerOids.map((oid) => ({ extname: oid, extn: ASN1_NULL })),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

function encodeJson(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Creates a root, an intermediate and a leaf with the extensions that Apple's library requires. */
export function createCertificateChain() {
  const root = createEntity('Test Root');
  const intermediate = createEntity('Test Intermediate');
  const leaf = createEntity('Test Leaf');
  const rootCertificate = issueCertificate(root, root, {});
  const x5c = [
    issueCertificate(leaf, intermediate, { isAuthority: false, markerOids: [LEAF_OID] }),
    issueCertificate(intermediate, root, { markerOids: [INTERMEDIATE_OID] }),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  function signPayload(payload: object) {
    const signingInput = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
    const signature = sign('sha256', Buffer.from(signingInput), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${signingInput}.${signature.toString('base64url')}`;
  }

  return { rootCertificate, signPayload };
}
