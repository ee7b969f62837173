<!-- The user chooses the hub's address, so no domain list can be declared. A local hub usually
     serves plain http, or https with a certificate from the user's own authority. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
