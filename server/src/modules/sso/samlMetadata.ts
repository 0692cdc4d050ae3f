import {X509Certificate} from 'node:crypto';
import xml2js from 'xml2js';
import {z} from 'zod';
import type {Config} from '../../config.ts';
import type {SamlProvider} from '../../db/schema/sso.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {MAX_JSON_SIZE_BYTES} from '../../limits.ts';
import {PROVIDER_TIMEOUT_MS} from './protocol.ts';
import {PRINTABLE_TEXT_PATTERN} from './schemas.ts';
import {assertSecureProviderUrl, isSecureProviderUrl} from './urls.ts';

const REDIRECT_BINDING = 'urn:oasis:names:tc:SAML:2.0:bindings:HTTP-Redirect';

// xml2js puts attributes under `$`, text under `_`, and child elements in arrays.
const XML_OPTIONS = {tagNameProcessors: [xml2js.processors.stripPrefix], explicitCharkey: true};

const uriSchema = z.string().regex(PRINTABLE_TEXT_PATTERN);

const keyDescriptorSchema = z.object({
  $: z.object({use: z.string().optional()}).optional(),
  KeyInfo: z.tuple([z.object({X509Data: z.array(z.object({X509Certificate: z.array(z.object({_: z.string()}))}))})]),
});

const metadataSchema = z.object({
  EntityDescriptor: z.object({
    $: z.object({entityID: uriSchema}),
    IDPSSODescriptor: z.tuple([
      z.object({
        KeyDescriptor: z.array(keyDescriptorSchema),
        SingleSignOnService: z.array(z.object({$: z.object({Binding: z.string(), Location: uriSchema})})),
      }),
    ]),
  }),
});

function parseCertificate(base64: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64, 'base64'));
}

async function readProvider(metadataXml: string): Promise<SamlProvider> {
  const entity = metadataSchema.parse(await xml2js.parseStringPromise(metadataXml, XML_OPTIONS)).EntityDescriptor;
  const [{KeyDescriptor: keys, SingleSignOnService: services}] = entity.IDPSSODescriptor;
  return {
    ssoType: 'saml',
    entityId: entity.$.entityID,
    signOnUrl: services.find(service => service.$.Binding === REDIRECT_BINDING)?.$.Location ?? '',
    certificates: keys
      .filter(key => key.$?.use !== 'encryption')
      .flatMap(key => key.KeyInfo[0].X509Data.flatMap(data => data.X509Certificate))
      .map(element => parseCertificate(element._).raw.toString('base64')),
  };
}

/** Errors are reported on `field`, and never quote `metadataXml`, which may have been fetched. */
export async function parseSamlMetadata(config: Config, metadataXml: string, field: string): Promise<SamlProvider> {
  const provider = await readProvider(metadataXml).catch(() => undefined);
  if (!provider?.certificates.length) {
    throw createFieldError(field, 'must be the SAML 2.0 metadata of one identity provider with a signing certificate');
  }
  if (!isSecureProviderUrl(config, provider.signOnUrl)) {
    throw createFieldError(field, 'must name an HTTPS SingleSignOnService with the HTTP-Redirect binding');
  }
  return provider;
}

async function downloadText(url: string): Promise<string> {
  const response = await fetch(url, {redirect: 'error', signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS)});
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_JSON_SIZE_BYTES) {
      throw new Error(`response exceeds ${MAX_JSON_SIZE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

export async function fetchSamlMetadata(config: Config, metadataUrl: string): Promise<SamlProvider> {
  assertSecureProviderUrl(config, metadataUrl, 'metadataUrl');
  const metadataXml = await downloadText(metadataUrl).catch(() => {
    throw createFieldError('metadataUrl', `must respond without a redirect, with at most ${MAX_JSON_SIZE_BYTES} bytes`);
  });
  return parseSamlMetadata(config, metadataXml, 'metadataUrl');
}

/** The instant at which the last of the provider's certificates expires. */
export function getCertificateExpiry({certificates}: SamlProvider): Date {
  return new Date(Math.max(...certificates.map(certificate => Date.parse(parseCertificate(certificate).validTo))));
}
