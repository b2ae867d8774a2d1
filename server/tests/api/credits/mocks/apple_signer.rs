use data_encoding::BASE64;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256,
};
use serde_json::Value;

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const LEAF_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [5, 0];
const AUTHORITY: IsCa = IsCa::Ca(BasicConstraints::Unconstrained);

/// Signs payloads as the App Store does, with a generated chain of three certificates.
pub struct AppleSigner {
    pub root_certificate: Vec<u8>,
    header: Header,
    leaf_key: EncodingKey,
}

impl AppleSigner {
    pub fn generate_chain() -> Self {
        let [root_key, intermediate_key, leaf_key] =
            std::array::from_fn(|_| KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap());
        let root_params = create_params("Root", AUTHORITY, None);
        let root = CertifiedIssuer::self_signed(root_params, root_key).unwrap();
        let intermediate_params = create_params("Intermediate", AUTHORITY, Some(INTERMEDIATE_OID));
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_params, intermediate_key, &root).unwrap();
        let leaf_params = create_params("Leaf", IsCa::ExplicitNoCa, Some(LEAF_OID));
        let leaf = leaf_params.signed_by(&leaf_key, &intermediate).unwrap();

        let mut header = Header::new(Algorithm::ES256);
        let chain = [leaf.der(), intermediate.der(), root.der()];
        header.x5c = Some(chain.map(|certificate| BASE64.encode(certificate)).to_vec());
        let leaf_key = EncodingKey::from_ec_der(leaf_key.serialized_der());
        Self { root_certificate: root.der().to_vec(), header, leaf_key }
    }

    pub fn sign_payload(&self, payload: &Value) -> String {
        jsonwebtoken::encode(&self.header, payload, &self.leaf_key).unwrap()
    }
}

fn create_params(name: &str, is_ca: IsCa, marker_oid: Option<&[u64]>) -> CertificateParams {
    let mut params = CertificateParams::default();
    params.distinguished_name.push(DnType::CommonName, name);
    params.is_ca = is_ca;
    let marker = marker_oid.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.to_vec()));
    params.custom_extensions.extend(marker);
    params
}
