<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- A clinic's server has a private certificate authority, installed in Settings. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
